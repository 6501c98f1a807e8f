import type { Account } from '@weeknight/core/account/account.ts';
import type { ApiClient } from '../api/api-client.ts';
import type { UserSession } from '../user-session.ts';

/** Household operations. Each needs the server, and rejects with an ApiError or a NetworkError. */
export class HouseholdClient {
  private readonly api: ApiClient;
  private readonly getSession: () => UserSession;

  constructor(api: ApiClient, getSession: () => UserSession) {
    this.api = api;
    this.getSession = getSession;
  }

  createHousehold(name: string, includesListAndPlan: boolean): Promise<void> {
    return this.changeMembership('/v1/household', { name, includesListAndPlan });
  }

  joinHousehold(inviteCode: string, includesListAndPlan: boolean): Promise<void> {
    return this.changeMembership('/v1/household/join', { inviteCode, includesListAndPlan });
  }

  leaveHousehold(): Promise<void> {
    return this.changeMembership('/v1/household/leave');
  }

  renameHousehold(name: string): Promise<void> {
    return this.sendChange('PATCH', '/v1/household', { name });
  }

  regenerateInviteCode(): Promise<void> {
    return this.sendChange('POST', '/v1/household/invite-code');
  }

  transferOwnership(memberId: string): Promise<void> {
    return this.sendChange('PUT', '/v1/household/owner', { memberId });
  }

  /** Also regenerates the invite code. */
  removeMember(memberId: string): Promise<void> {
    return this.sendChange('DELETE', `/v1/household/members/${memberId}`);
  }

  /** Drains the queues first, because the change moves rows between scopes or ends a scope. */
  private async changeMembership(path: string, body?: object): Promise<void> {
    await this.getSession().synchronize();
    await this.sendChange('POST', path, body);
  }

  private async sendChange(
    method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    body?: object,
  ): Promise<void> {
    const session = this.getSession();
    const account = await this.api.requestJson<Account>(method, path, { body });
    if (session === this.getSession()) session.accountCache.setAccount(account);
  }
}
