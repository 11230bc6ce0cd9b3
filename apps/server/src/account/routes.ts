import { consentsSchema, deletionSchema, profileSchema } from '@vena/core/account';

import { ANY_ROLE, route } from '../http';
import { changeConsents, listConsentChanges } from './consents';
import { deleteAccount } from './deletion';
import { changeProfile, describeAccount } from './profile';

export const routes = [
  route({
    method: 'GET',
    url: '/me',
    summary: 'The account, its profile and its consents',
    role: ANY_ROLE,
    handle: ({ me }) => describeAccount(me),
  }),
  route({
    method: 'PATCH',
    url: '/me',
    summary: 'Change some fields of the profile',
    role: 'member',
    body: profileSchema,
    async handle({ me, body }) {
      await changeProfile(me, body);
      return describeAccount(me);
    },
  }),
  route({
    method: 'DELETE',
    url: '/me',
    summary: 'Delete the account and all its data',
    role: 'member',
    body: deletionSchema,
    keepsNoAnswer: true,
    handle: ({ me }) => deleteAccount(me),
  }),
  route({
    method: 'GET',
    url: '/me/consents',
    summary: 'The optional consents',
    role: 'member',
    handle: ({ me }) => me.consents,
  }),
  route({
    method: 'PATCH',
    url: '/me/consents',
    summary: 'Give or withdraw consents',
    role: 'member',
    body: consentsSchema,
    handle: ({ me, body }) => changeConsents(me, body),
  }),
  route({
    method: 'GET',
    url: '/me/consents/history',
    summary: 'Every consent given or withdrawn, newest first',
    role: 'member',
    handle: async ({ me }) => ({ items: await listConsentChanges(me) }),
  }),
];
