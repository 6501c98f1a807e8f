import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import type { Proposal } from './use-proposal.ts';

const proposalStore = createStore<{ proposal: Proposal | null }>(() => ({ proposal: null }));

/** Shares `proposal` with the Swap sheet, which is another route, while the caller is mounted. */
export function usePublishProposal(proposal: Proposal): void {
  useEffect(() => {
    proposalStore.setState({ proposal });
    return () => proposalStore.setState({ proposal: null });
  }, [proposal]);
}

export function useActiveProposal(): Proposal | null {
  return useStore(proposalStore, (state) => state.proposal);
}
