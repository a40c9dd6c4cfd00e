import type { Me } from '@crew-meetup/shared';
import type { Unsubscribe } from '@/lib/emitter';
import type { AccountStorage } from '@/services/account-storage';
import type { Api } from '@/services/api';
import type { AnswerCache } from '@/services/query-cache';
import type { Socket } from '@/services/socket';
import type { UnsentHides } from './presence/unsent-hides';

export interface DeviceStatus {
  isInForeground(): boolean;
  onResume(listener: () => void): Unsubscribe;
  /** Online means that our server answers. Until something fails, it is assumed to. */
  isOnline(): boolean;
  onOnlineChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** All that the work behind the screens may reach, so that it also runs without a phone. */
export interface AccountServices extends AnswerCache {
  accountId: string;
  api: Api;
  socket: Socket;
  storage: AccountStorage;
  device: DeviceStatus;
  unsentHides: UnsentHides;
  /** Undefined until the server or the disk has given it. Its one home is the cache. */
  currentMe(): Me | undefined;
  /** Stores the account that a write answered with. The guards and every screen follow it. */
  setMe(me: Me): void;
  onMeChange(listener: () => void): Unsubscribe;
}
