/** @type {import('@hey-api/openapi-ts').UserConfig} */
module.exports = {
  input: './server/openapi.json',
  output: 'src/api',
  logs: { file: false, level: 'warn' },
  plugins: [
    '@hey-api/typescript',
    '@hey-api/sdk',
    { name: '@hey-api/client-axios', throwOnError: true },
  ],
};
