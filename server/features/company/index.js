import { shape, text } from '../../platform/schemas.js';

export const company = {
  routes: (app, { settings }) => {
    app.get(
      '/company',
      {
        config: { access: 'public' },
        schema: {
          summary: "The operating company's details, for the legal pages",
          response: {
            200: shape({
              name: text,
              representative: text,
              address: text,
              phone: text,
              email: text,
            }),
          },
        },
      },
      async () => settings.company,
    );
  },
};
