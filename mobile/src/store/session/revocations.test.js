import { waitFor } from '@testing-library/react-native';
import { launchOnLine, layLine, whenLive } from '../../../test/line';
import { createPhone } from '../../../test/phone';
import { serverForFile } from '../../../test/server';
import { signOut } from './session';

const world = serverForFile();

const statusOf = async (member) => (await member.get('/account')).status;
const ends = (member) => waitFor(async () => expect(await statusOf(member)).toBe(401));

test.each(['when the network returns', 'at the next start'])(
  'signing out offline ends the session %s',
  async (when) => {
    const member = await world.member();
    const phone = createPhone(world.url, member);
    const line = await launchOnLine(phone);
    await whenLive(phone);
    line.cut();
    await phone.store.dispatch(signOut());
    expect(JSON.stringify([phone.token, phone.memory, await phone.stored()])).not.toContain(
      member.token,
    );
    expect(await statusOf(member)).toBe(200);

    if (when === 'at the next start') await phone.launch(layLine(phone).adapt);
    else line.mend();
    await ends(member);
    await waitFor(() => expect(phone.memory).toBeNull());
  },
);

test('a token that the keychain kept through a reinstall is ended too', async () => {
  const member = await world.member();
  const phone = createPhone(world.url, member);
  phone.rows.clear();
  await phone.launch();
  await ends(member);
});
