import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Text } from '../../src/components/ui/Text';

jest.unmock('../../src/utils/keepWordsWhole');

/** What Android is given to draw, with `+` for each word joiner. */
function drawnOnAndroid(text) {
  jest.replaceProperty(Platform, 'OS', 'android');
  return render(text).toJSON().children[0].replaceAll('\u2060', '+');
}

test('on Android, a line of Korean can end only between its words', () => {
  expect(drawnOnAndroid(<Text>KT에서 {5}만원 할인</Text>)).toBe('KT+에+서 5+만+원 할+인');
});

test('text that can be copied gets nothing invisible', () => {
  expect(drawnOnAndroid(<Text selectable>확정일자 받는 법</Text>)).toBe('확정일자 받는 법');
});

test('a screen reader gets Korean as it was written', () => {
  drawnOnAndroid(<Text>확정일자 받는 법</Text>);

  expect(screen.getByLabelText('확정일자 받는 법')).toBeVisible();
});
