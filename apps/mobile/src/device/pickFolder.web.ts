import type { Folder } from './types';

/** A browser saves by downloading. */
export const canPickFolder = false;

export const pickFolder = async (): Promise<Folder | null> => null;
