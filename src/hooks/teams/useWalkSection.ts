import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../contexts/AccountContext';
import type { Building } from '../../services/api/buildings';
import { getWalkSectionStore } from '../../store/walkSectionStore';
import { getSectionBuildings, type WalkSection, WHOLE_WALK } from '../../utils/walkSections';
import { useTeamBuildings } from '../buildings/useBuildings';

interface WalkSectionState {
  section: WalkSection;
  /** The section's buildings, in walk order. */
  buildings: Building[];
  setSection: (section: WalkSection) => void;
}

export function useWalkSection(teamId: string | undefined): WalkSectionState {
  const store = getWalkSectionStore(useAccount());
  const section = useStore(store, sections => (teamId && sections[teamId]) || WHOLE_WALK);
  const walk = useTeamBuildings(teamId).data;
  return {
    section,
    buildings: useMemo(() => getSectionBuildings(walk ?? [], section), [walk, section]),
    setSection: nextSection => teamId && store.setState({ [teamId]: nextSection }),
  };
}
