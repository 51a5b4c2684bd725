import express, { type RequestHandler, Router } from 'express';
import { z } from 'zod';
import type { FakeProvider } from './fakeProvider';
import { type LinkPageView, renderLinkPage } from './linkPageTemplate';
import type { LinkPage } from './state';

const loginFormSchema = z
  .object({ username: z.string(), password: z.string() })
  .catch({ username: '', password: '' });

/** Serves the hosted sign-in page that the app's web view opens. */
export function createLinkPageRouter(provider: FakeProvider): Router {
  function servePage(
    getView: (page: LinkPage, form: unknown) => Partial<LinkPageView>,
  ): RequestHandler<{ linkToken: string }> {
    return (request, response) => {
      const page = provider.findLinkPage(request.params.linkToken);
      if (!page) {
        response.sendStatus(404);
        return;
      }
      const institution = provider.getInstitution(page.providerInstitutionId);
      response.send(
        renderLinkPage({
          institutionName: institution.name,
          brandColor: institution.brandColor,
          linkToken: page.linkToken,
          ...getView(page, request.body),
        }),
      );
    };
  }

  function submitForm(page: LinkPage, form: unknown): Partial<LinkPageView> {
    if (provider.isExpired(page)) {
      return { isExpired: true };
    }
    const login = loginFormSchema.parse(form);
    return provider.submitLogin(page, login)
      ? { exitUrl: page.redirectUrl }
      : { isLoginIncorrect: true, username: login.username };
  }

  return Router()
    .use(express.urlencoded())
    .get(
      '/:linkToken',
      servePage(page => ({ isExpired: provider.isExpired(page) })),
    )
    .post('/:linkToken', servePage(submitForm))
    .get(
      '/:linkToken/exit',
      servePage(page => ({ exitUrl: page.redirectUrl })),
    );
}
