export { openOutsideFile, pickFile as chooseFile } from '../../device/pickFile';
export type { OutsideFile } from '../../device/types';
