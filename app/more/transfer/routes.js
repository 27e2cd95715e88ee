export const transferRoutes = {
  pages: {
    ImportMarks: () => require('./ImportMarksScreen').default,
    ImportCatches: () => require('./ImportCatchesScreen').default,
    ExportData: () => require('./ExportDataScreen').default,
    Backup: () => require('./BackupScreen').default,
    RecentlyDeleted: () => require('./RecentlyDeletedScreen').default,
  },
};
