/** Stands in for the share sheet by downloading the file. */
export const share = {
  async shareFile(uri, { dialogTitle }) {
    Object.assign(document.createElement('a'), { href: uri, download: dialogTitle }).click();
  },
  shareText: (text) =>
    share.shareFile(URL.createObjectURL(new Blob([text])), { dialogTitle: 'message.txt' }),
};
