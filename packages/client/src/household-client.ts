import type { Account } from '@weeknight/core/account/account.ts';
import { HOUSEHOLD_ENDPOINTS } from '@weeknight/core/account/household-endpoints.ts';
import type { Clock } from '@weeknight/core/time/clock.ts';
import { getLocalDateTime, type LocalDateTime } from '@weeknight/core/time/local-date-time.ts';
import type { ApiClient } from './api/api-client.ts';
import type { UserSession } from './user-session.ts';

/** Household operations. Each needs the server, and rejects with an ApiError or a NetworkError. */
export class HouseholdClient {
  private readonly api: ApiClient;
  private readonly clock: Clock;
  private readonly getSession: () => UserSession;

  constructor(api: ApiClient, clock: Clock, getSession: () => UserSession) {
    this.api = api;
    this.clock = clock;
    this.getSession = getSession;
  }

  createHousehold(name: string, includesListAndPlan: boolean): Promise<void> {
    return this.changeMembership((localTime) =>
      this.api.requestJson(HOUSEHOLD_ENDPOINTS.createHousehold, {
        body: { name, includesListAndPlan, localTime },
      }),
    );
  }

  joinHousehold(inviteCode: string, includesListAndPlan: boolean): Promise<void> {
    return this.changeMembership((localTime) =>
      this.api.requestJson(HOUSEHOLD_ENDPOINTS.joinHousehold, {
        body: { inviteCode, includesListAndPlan, localTime },
      }),
    );
  }

  leaveHousehold(): Promise<void> {
    return this.changeMembership((localTime) =>
      this.api.requestJson(HOUSEHOLD_ENDPOINTS.leaveHousehold, { body: { localTime } }),
    );
  }

  renameHousehold(name: string): Promise<void> {
    return this.sendChange(() =>
      this.api.requestJson(HOUSEHOLD_ENDPOINTS.renameHousehold, { body: { name } }),
    );
  }

  regenerateInviteCode(): Promise<void> {
    return this.sendChange(() => this.api.requestJson(HOUSEHOLD_ENDPOINTS.regenerateInviteCode));
  }

  transferOwnership(memberId: string): Promise<void> {
    return this.sendChange(() =>
      this.api.requestJson(HOUSEHOLD_ENDPOINTS.transferOwnership, { body: { memberId } }),
    );
  }

  /** Also regenerates the invite code. */
  removeMember(memberId: string): Promise<void> {
    return this.sendChange(() =>
      this.api.requestJson(HOUSEHOLD_ENDPOINTS.removeMember, { params: { memberId } }),
    );
  }

  /** Drains the queues first, because the change moves rows between scopes or ends a scope. */
  private async changeMembership(
    sendRequest: (localTime: LocalDateTime) => Promise<Account>,
  ): Promise<void> {
    await this.getSession().synchronize();
    await this.sendChange(() => sendRequest(getLocalDateTime(this.clock.getTime())));
  }

  private async sendChange(sendRequest: () => Promise<Account>): Promise<void> {
    const session = this.getSession();
    const account = await sendRequest();
    if (session === this.getSession()) session.accountCache.setAccount(account);
  }
}
