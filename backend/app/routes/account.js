import { appealForm, deletionForm } from '@left-leaning-dating/rules/schemas';
import { z } from 'zod';
import { languageOf } from '../languages.js';
import { accountOf } from '../services/profile/account.js';
import { deleteAccount } from '../services/profile/deletion.js';
import { registerDevice, unregisterDevices } from '../services/entry/sessions.js';
import { dismissNotice } from '../services/moderation/notices.js';
import { appeal } from '../services/moderation/suspensions.js';
import { byId, printable } from './inputs.js';
import * as shapes from './responses.js';

const device = z.object({
  pushToken: printable('pushToken', 600),
  platform: printable('platform', 20),
});

export function accountRoutes(route, ctx) {
  const access = 'anyMember';

  route('GET /account', { summary: 'The own account', access, gives: shapes.account }, (request) =>
    accountOf(ctx, request.caller.id, languageOf(request)),
  );

  route(
    'DELETE /account',
    {
      summary: 'Delete the account',
      access,
      cost: 'bulk',
      stores: { onePer: 'account' },
      body: deletionForm,
    },
    ({ caller }) => deleteAccount(ctx, caller.id),
  );

  route(
    'POST /account/appeal',
    { summary: 'Appeal a suspension', access, stores: { onePer: 'suspension' }, body: appealForm },
    ({ caller, body }) => appeal(ctx, caller.id, body.text),
  );

  route(
    'DELETE /notices/:id',
    { summary: 'Dismiss a notice from staff', params: byId },
    ({ caller, params }) => dismissNotice(ctx, caller.id, params.id),
  );

  route(
    'PUT /devices',
    { summary: 'Register a push token', stores: { cap: 'devices' }, body: device },
    ({ caller, body }) => registerDevice(ctx, caller, body),
  );

  route('DELETE /devices', { summary: "Unregister this session's push tokens" }, ({ caller }) =>
    unregisterDevices(ctx, caller),
  );
}
