import BackupScreen from './BackupScreen';
import ExportDataScreen from './ExportDataScreen';
import ImportCatchesScreen from './ImportCatchesScreen';
import ImportMarksScreen from './ImportMarksScreen';
import RecentlyDeletedScreen from './RecentlyDeletedScreen';

export const transferRoutes = {
  pages: {
    ImportMarks: ImportMarksScreen,
    ImportCatches: ImportCatchesScreen,
    ExportData: ExportDataScreen,
    Backup: BackupScreen,
    RecentlyDeleted: RecentlyDeletedScreen,
  },
};
