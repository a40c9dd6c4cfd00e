import { BEARER_PROTOCOL } from '@crew-meetup/shared';
import type { Handshake } from './socket-handshake';

export const handshakeFor = (token: string): Handshake => ({ protocols: [BEARER_PROTOCOL, token] });
