module.exports = {
  name: 'Tidemark preview',
  slug: 'tidemark-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  extra: { serverUrl: process.env.TIDEMARK_SERVER_URL, inboxUrl: process.env.TIDEMARK_INBOX_URL },
};
