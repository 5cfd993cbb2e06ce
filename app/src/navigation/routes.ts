import type { Account, ExpiryRange, Extra, NameScope } from '@cloud-kv/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInPurpose = {
  /** The identity that a successful sign-in takes the place of. */
  replaces?: string;
  /** The account in which work waits for it. */
  mustReach?: Account;
  /** The permissions beyond KV that it starts with. */
  wants?: readonly Extra[];
  /** It ends at the screen that it started from, and not at the Sidebar. */
  keepPlace?: boolean;
};

export type Ranking =
  'cost' | 'bytes' | 'keys' | 'reads' | 'writes' | 'deletes' | 'lists' | 'bindings';

/** Every screen and its parameters. These are ids and names only; the data lives in `state/`. */
export type Routes = {
  Welcome: undefined;
  TokenEntry: SignInPurpose & { readOnly: boolean; extras?: readonly Extra[] };
  AddSignIn: SignInPurpose | undefined;

  Sidebar: undefined;
  NamespaceForm: { account: Account; namespaceId?: string };
  Settings: undefined;

  KeyTree: { namespaceId: string; segments: string[] };
  Search: { namespaceId?: string; expiry?: ExpiryRange };
  Overview: { namespaceId: string; tab?: 'usage' | 'insights' };
  AccountOverview: { accountId: string; rankedBy?: Ranking };
  /** Without a file, the rows are pasted. With `use`, they are not for importing. */
  Import: { namespaceId: string; scope: NameScope; fileId?: string; use?: 'delete' | 'compare' };

  KeyDetail: { namespaceId: string; name: string };
  KeyHistory: { namespaceId: string; name: string };
  KeyEditor: { namespaceId: string; name?: string; prefix?: string };

  PlanReview: { planId: string };
  Activity: undefined;

  /** It ends at the Sidebar, unless the screen below holds work that would be lost. */
  ProUnlock: { keepPlace: boolean } | undefined;
  /** With `fileId`, that file is the source and the namespace is the target. */
  Compare: { namespaceId: string; targetId?: string; fileId?: string; scope?: NameScope };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
