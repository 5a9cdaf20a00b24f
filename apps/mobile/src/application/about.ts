import { appIdentity } from '../device/system';

export const appVersion = (): string => appIdentity().version;
