import { readFileSync } from 'node:fs';

import { Router } from 'express';
import { z } from 'zod/v3';

import { resolvePackagePath } from '../paths.js';
import { renderTemplate } from '../templates.js';

const legalDocumentSchema = z.object({
  title: z.string(),
  updatedOn: z.string().date(),
  sections: z.array(z.object({ heading: z.string(), paragraphs: z.array(z.string()) })),
});

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

export function createLegalRoutes(): Router {
  const router = Router();
  for (const name of ['privacy', 'terms']) {
    const html = renderLegalPage(name);
    router.get(`/${name}`, (_request, response) => {
      response.send(html);
    });
  }
  return router;
}

function renderLegalPage(name: string): string {
  const json = readFileSync(resolvePackagePath(`legal/${name}.json`), 'utf8');
  const legalDocument = legalDocumentSchema.parse(JSON.parse(json));
  const updatedOnLabel = dateFormat.format(new Date(legalDocument.updatedOn));
  return renderTemplate('legal', { ...legalDocument, updatedOnLabel });
}
