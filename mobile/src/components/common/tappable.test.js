import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Tappable } from './tappable';

let now = 0;
beforeEach(() => {
  now += 10_000;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
});

function touch(name, { after = 0, x = 100 } = {}) {
  now += after;
  fireEvent.press(screen.getByLabelText(name), { nativeEvent: { pageX: x, pageY: 500 } });
}

test('a second tap is dropped, also by the control that has taken the place of the first', () => {
  const [first, second] = [jest.fn(), jest.fn()];
  const step = (name, onPress) => (
    <View>
      <Tappable key={name} aria-label={name} onPress={onPress} />
    </View>
  );
  render(step('One', first));
  touch('One');
  screen.rerender(step('Two', second));
  touch('Two', { after: 200, x: 108 });
  expect([first, second].map(({ mock }) => mock.calls.length)).toEqual([1, 0]);

  touch('Two', { after: 50, x: 300 });
  touch('Two', { after: 500, x: 300 });
  expect(second).toHaveBeenCalledTimes(2);
});

test('a switch takes quick taps, and a button rests while its work is pending', async () => {
  const flip = jest.fn();
  render(<Tappable role="switch" aria-label="Switch" onPress={flip} />);
  touch('Switch');
  touch('Switch', { after: 100 });
  expect(flip).toHaveBeenCalledTimes(2);

  let finish;
  const work = new Promise((resolve) => (finish = resolve));
  const save = jest.fn(() => work);
  screen.rerender(<Tappable aria-label="Save" onPress={save} />);
  touch('Save', { after: 1000 });
  touch('Save', { after: 1000 });
  expect(save).toHaveBeenCalledTimes(1);
  finish();
  await work;
  await Promise.resolve();
  touch('Save', { after: 1000 });
  expect(save).toHaveBeenCalledTimes(2);
});
