/** A button's label, a tab's label, text to enter, or switches of the fake phone. */
export type Step =
  string | RegExp | { tab: string } | { field: string; text: string } | { device: object };

export interface CatalogueEntry {
  /** NAME for src/screens/NAMEScreen.tsx, or NAME-VARIANT for another view of that screen. */
  name: string;
  role: keyof typeof STEPS_BY_ROLE;
  steps: Step[];
}

const events = [{ tab: 'Events' }];
const doorToDoor = [{ tab: 'Door to Door' }];
const actions = [{ tab: 'Actions' }];
const profile = [{ tab: 'Profile' }];
const campaign = [...doorToDoor, /^Warm Homes Harlem/];
const team = [...doorToDoor, /^My team/];
const privacy = [...profile, 'Privacy and my data'];
const tools = [...profile, 'Organizer tools'];
const manage = [...tools, /^Campaigns/, /^Warm Homes Harlem/];

/** The steps from launch to each screen of the demo seed. They must leave the seed unchanged. */
const STEPS_BY_ROLE = {
  signedOut: {
    Welcome: [],
    CodeEntry: [{ field: 'Email', text: 'sam@example.org' }, 'Send me a code'],
    Legal: ['privacy notice'],
  },
  newUser: {
    ProfileSetup: [],
  },
  volunteer: {
    ForYou: [],
    PostDetail: [/^The heat bill/],
    Inbox: [/^Notifications/],
    Events: events,
    EventDetail: [...events, /^Rally for fair rents, /],
    'EventDetail-cancelled': [...events, /^Banner painting, /],
    DoorToDoor: doorToDoor,
    CampaignDetail: campaign,
    'CampaignDetail-closed': [...doorToDoor, /^Fix the Boilers/],
    CampaignMap: [...campaign, 'Open the full-screen map'],
    Street: [...campaign, /^West 112th Street/],
    Team: team,
    'Team-members': [...team, { tab: 'Members' }],
    'Team-materials': [...team, { tab: 'Materials' }],
    'Team-section': [...team, /^Pick your section/, 'Increase Sections'],
    'Team-closed': [...profile, 'My teams', /Fix the Boilers/],
    WalkMap: [...team, 'Map of the walk'],
    Material: [...team, { tab: 'Materials' }, /^Window poster/],
    'Material-pdf': [...team, { tab: 'Materials' }, /^Door script/],
    BuildingLog: [...team, /^Next: /],
    ChoiceSheet: [...team, /^Next: /, 'More options'],
    UncountedLogs: [
      ...team,
      /^Next: /,
      { device: { isOnline: false } },
      'Log 1 door',
      'Back',
      'Back',
      /waiting to be sent/,
    ],
    Actions: actions,
    'Actions-street': [...actions, { tab: 'Street actions' }],
    PetitionDetail: [...actions, /^A bus lane/],
    'PetitionDetail-closed': [...actions, /^Fix the park lights/],
    Profile: profile,
    EditProfile: [...profile, 'Edit profile'],
    MyRsvps: [...profile, 'My RSVPs'],
    MyTeams: [...profile, 'My teams'],
    NotificationSettings: [...profile, /^Notifications/],
    Privacy: privacy,
    BlockedPeople: [...privacy, /^Blocked people/],
  },
  lead: {
    'Team-lead': team,
    TeamLogs: [...team, 'Logs'],
    CorrectLog: [...team, 'Logs', 'Correct'],
    Announce: [...team, 'Announce'],
    'Results-team': [...team, 'Results'],
  },
  organizer: {
    JoinTeam: [...doorToDoor, /^Join a team/],
    OrganizerTools: tools,
    Moderation: [...tools, /reported comment/],
    MemberList: [...tools, /^Members/],
    PostList: [...tools, /^Posts/],
    PostForm: [...tools, /^Posts/, /^The heat bill/],
    EventList: [...tools, /^Events,/],
    EventForm: [...tools, /^Events,/, /^Rally for fair rents/],
    PetitionList: [...tools, /^Petitions/],
    PetitionForm: [...tools, /^Petitions/, /^Keep the heat/],
    StreetActionList: [...tools, /^Street actions/],
    StreetActionForm: [...tools, /^Street actions/, 'New street action'],
    CampaignList: [...tools, /^Campaigns/],
    ManageCampaign: manage,
    CampaignForm: [...manage, 'Details, area and status'],
    'CampaignForm-area': [...manage, 'Details, area and status', 'Edit area'],
    ImportBuildings: [...manage, 'Import buildings'],
    SplitTeams: [...manage, 'Split into teams'],
    AssignBuildings: [...manage, 'Assign buildings'],
    Results: [...manage, 'Results'],
    Volunteers: [...manage, 'Volunteers'],
    CampaignRecounts: [...manage, 'Recounts'],
    TeamList: [...manage, 'Teams'],
    TeamForm: [...manage, 'Teams', /^Team 4/],
    'TeamForm-pin': [...manage, 'Teams', /^Team 4/, 'Move pin'],
    BuildingList: [...manage, 'Buildings'],
    BuildingForm: [...manage, 'Buildings', 'New building'],
    StreetList: [...manage, 'Streets'],
    RenameStreet: [...manage, 'Streets', /^West 112th Street/],
    MaterialList: [...manage, 'Materials'],
    MaterialForm: [...manage, 'Materials', /^Window poster/],
  },
} satisfies Record<string, Record<string, Step[]>>;

export const CATALOGUE: CatalogueEntry[] = Object.entries(STEPS_BY_ROLE).flatMap(
  ([role, stepsByName]) =>
    Object.entries(stepsByName).map(([name, steps]) => ({ name, role, steps })),
);
