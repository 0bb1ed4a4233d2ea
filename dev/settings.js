/** Settings for a server that runs on stand-ins. */
export const devSettings = overrides => ({
  databaseConnections: 10,
  runsJobs: true,
  hashSecret: 'for development only: this is no secret',
  mailFrom: 'Genchi <no-reply@genchi.test>',
  company: {
    name: '株式会社ゲンチ',
    representative: '現地 花子',
    address: '〒100-0000 東京都千代田区サンプル町1-2-3',
    phone: '03-0000-0000',
    email: 'support@genchi.test',
  },
  trustedProxies: [],
  logLevel: process.env.LOG_LEVEL || 'error',
  ...overrides,
});
