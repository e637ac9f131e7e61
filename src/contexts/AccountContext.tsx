import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import type { Account } from '../services/runtime/Account';

const AccountContext = createContext<Account | null>(null);

interface Props {
  account: Account;
  children: ReactNode;
}

export function AccountProvider({ account, children }: Props): ReactElement {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount was called outside <AccountProvider>');
  }
  return account;
}
