import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { errorSchema } from '@mcg/core';

import { version } from '../../../package.json';

/** Describes the routes that are added after it, from their schemas and their access rule. */
export async function addOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Medical College Guide', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) => {
      const access = route.route.config?.access;
      const schema = {
        ...route.schema,
        response: { ...(route.schema.response as object), default: errorSchema },
        security: access === 'public' ? [] : [{ token: [] }],
        'x-access': access,
      };
      return jsonSchemaTransform({ ...route, schema });
    },
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () =>
    app.swagger()
  );
}
