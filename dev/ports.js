const basePort = Number(process.env.TIDEMARK_DEV_PORT ?? 8081);

/** The loopback ports of `npm run dev`. TIDEMARK_DEV_PORT moves them all. */
module.exports = {
  app: basePort,
  api: basePort + 1,
  mail: basePort + 2,
  weather: basePort + 3,
  inbox: basePort + 4,
};
