import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../contexts/AccountContext';
import type { HttpClient } from '../services/api/client';
import type { ConfirmOptions } from '../store/Overlays';

interface Command {
  sendRequest: (http: HttpClient) => Promise<unknown>;
  confirmation?: ConfirmOptions;
  successMessage?: string;
  onSuccess?: () => void;
}

interface ServerCommand {
  runCommand: (command: Command) => Promise<void>;
  isPending: boolean;
}

/** Runs a lead's or an organizer's change. It can affect any screen, so every query is refetched. */
export function useServerCommand(): ServerCommand {
  const { t } = useTranslation();
  const { http, queryClient, runtime } = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: (command: Command) => command.sendRequest(http),
    onSuccess(_result, command) {
      runtime.overlays.showToast(command.successMessage ?? t('forms.saved'));
      command.onSuccess?.();
    },
    onSettled: () => queryClient.invalidateQueries(),
  });

  async function runCommand(command: Command): Promise<void> {
    if (!command.confirmation || (await runtime.overlays.askConfirmation(command.confirmation))) {
      mutate(command);
    }
  }

  return { runCommand, isPending };
}
