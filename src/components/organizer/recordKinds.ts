import Building2 from 'lucide-react-native/icons/building-2';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Newspaper from 'lucide-react-native/icons/newspaper';
import PenLine from 'lucide-react-native/icons/pen-line';
import Signpost from 'lucide-react-native/icons/signpost';
import Users from 'lucide-react-native/icons/users';

export const recordIcons = {
  building: Building2,
  campaign: DoorOpen,
  event: CalendarDays,
  material: FileText,
  member: Users,
  petition: PenLine,
  post: Newspaper,
  street: Signpost,
  streetAction: Megaphone,
  team: Flag,
  volunteer: Users,
};

/** Also the key of the kind's strings under `records`. */
export type RecordKind = keyof typeof recordIcons;
export type EditableRecordKind = Exclude<RecordKind, 'member' | 'street' | 'volunteer'>;
