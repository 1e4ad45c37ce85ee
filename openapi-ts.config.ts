import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'lib/api/generated',
  logs: { level: 'silent', file: false },
  plugins: [
    '@hey-api/typescript',
    { name: '@hey-api/client-axios', throwOnError: true },
    {
      name: 'zod',
      dates: { offset: true },
      '~resolvers': {
        // The server accepts any 128-bit id, whereas z.uuid() also checks the version bits.
        string: ({ $, schema, symbols }) => (schema.format === 'uuid' ? $(symbols.z).attr('guid').call() : undefined),
      },
    },
    { name: '@hey-api/sdk', auth: false, validator: { response: 'zod' } },
  ],
});
