/** @type {import('@hey-api/openapi-ts').UserConfig} */
module.exports = {
  input: './server/openapi.json',
  output: 'src/api',
  logs: { file: false, level: 'warn' },
  plugins: [
    '@hey-api/typescript',
    '@hey-api/sdk',
    // The forms read their limits from these schemas.
    { name: '@hey-api/schemas', type: 'form' },
    { name: '@hey-api/client-axios', throwOnError: true },
  ],
};
