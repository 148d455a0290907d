import { BackupScreen } from './BackupScreen.js';

export const screens = [{ name: 'Backup', component: BackupScreen }];
