// Only import, export and backup need these libraries, so each loads on first use, not at launch.
export const loadCsvLibrary = () => require('papaparse');
export const loadXmlLibrary = () => require('sax');
export const loadZipLibrary = () => require('fflate');
