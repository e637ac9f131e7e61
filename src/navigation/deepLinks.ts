import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDevice } from '../contexts/RuntimeContext';
import type { StackParams } from './stack';

type Route = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

export interface PendingLink {
  route: Route;
  onOpened: () => void;
}

const LINK_PATTERN =
  /^stoopside:\/\/(\w+)\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/?(?:[?#]|$)/;

export function parseDeepLink(url: string): Route | null {
  const [, kind, id = ''] = LINK_PATTERN.exec(url.toLowerCase()) ?? [];
  switch (kind) {
    case 'posts':
      return { name: 'PostDetail', params: { postId: id } };
    case 'events':
      return { name: 'EventDetail', params: { eventId: id } };
    case 'campaigns':
      return { name: 'CampaignDetail', params: { campaignId: id } };
    case 'petitions':
      return { name: 'PetitionDetail', params: { petitionId: id } };
    default:
      return null;
  }
}

/** Holds the latest incoming link until it is opened, which can be after a sign-in. */
export function usePendingLink(): PendingLink | null {
  const { links } = useDevice();
  const [pendingLink, setPendingLink] = useState<PendingLink | null>(null);
  useEffect(
    () =>
      links.subscribe(url => {
        const route = parseDeepLink(url);
        if (route) {
          setPendingLink({ route, onOpened: () => setPendingLink(null) });
        }
      }),
    [links],
  );
  return pendingLink;
}

/** Pushes the link's screen, so that whatever the user was doing stays underneath. */
export function useOpenLink(link: PendingLink | null): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (link) {
      navigation.dispatch(StackActions.push(link.route.name, link.route.params));
      link.onOpened();
    }
  }, [navigation, link]);
}
