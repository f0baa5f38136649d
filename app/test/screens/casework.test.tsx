import { caseAt, move, readCase, sale, waitingCase } from '@naranhi/domain/test/brokerageSteps';
import { inDays } from '@naranhi/domain/test/builders';
import { screen } from '@testing-library/react-native';

import { market } from '../support/market';
import { openApp, tap, type } from '../support/openApp';

async function openOwnCase(staff) {
  await openApp(staff);
  await tap('Mine', 'radio');
  await tap(/Yours/);
  await screen.findByText('History');
}

async function pickDate(label, day) {
  await tap(new RegExp(`^${label}:`));
  await type('Date picker', day);
}

async function chooseFromMenu(action) {
  await tap('More');
  await tap(new RegExp(action));
}

describe('the assignee', () => {
  test('ticks an item, and the next one comes up', async () => {
    await openOwnCase((await caseAt(market, 'visit')).staff);

    await tap(/^Viewing/, 'checkbox');

    expect(await screen.findByText('You check the registry')).toBeVisible();
  });

  test('sees the open items before advancing', async () => {
    await openOwnCase((await caseAt(market, 'contract')).staff);

    await tap('Advance to Registration');

    expect(
      await screen.findByText(
        'Still open: Registry checked again, Down payment, Transaction report.',
      ),
    ).toBeOnTheScreen();
  });

  test('sees the fee that a signed price would fix', async () => {
    await openOwnCase((await caseAt(market, 'visit')).staff);
    await tap('Advance to Contract');

    await type('Signed price', '12억');

    expect(screen.getByText('This fixes the fee at ₩3,960,000 with VAT.')).toBeOnTheScreen();
  });

  test('does not advance a case that moved while the sheet was open', async () => {
    const { id, staff } = await caseAt(market, 'visit');
    await openOwnCase(staff);
    await tap('Advance to Contract');
    await move(staff, id, 'visit', 'contract');
    await screen.findByText('Contract signed', { includeHiddenElements: true });

    await tap('Advance with items open');

    expect(
      await screen.findByText('This case has already moved to another stage.'),
    ).toBeOnTheScreen();
  });

  test('writes a note for staff only', async () => {
    await openOwnCase((await caseAt(market, 'visit')).staff);

    await tap('Write a note');
    await type('Note', 'Check the lien');
    await tap('Internal', 'switch');
    await tap('Save for staff only');

    expect(await screen.findByText('Internal note')).toBeVisible();
  });

  test('plans a date, which the client then reads', async () => {
    const { id, staff, client } = await caseAt(market, 'visit');
    await openOwnCase(staff);

    await chooseFromMenu('Plan the dates');
    await pickDate('Contract date', inDays(5));
    await tap('Save the dates');

    await screen.findByText('Plan updated');
    expect((await readCase(client, id)).plannedDates).toEqual({ contract: inDays(5) });
  });

  test('is told in words the day that a planned date may not come before', async () => {
    await openOwnCase((await caseAt(market, 'visit')).staff);

    await chooseFromMenu('Plan the dates');
    await pickDate('Contract date', inDays(9));
    await pickDate('Balance date', inDays(5));
    await tap('Save the dates');

    expect(await screen.findByText(/^Choose \d+ [A-Z][a-z]+ /)).toBeOnTheScreen();
  });

  test('goes back from the contract, and the fee is an estimate again', async () => {
    await openOwnCase((await caseAt(market, 'contract')).staff);

    await chooseFromMenu('Go back to Visit');
    await type('Reason', 'The signing was put off');
    await tap('Go back to Visit');

    expect(await screen.findByText('fee with VAT, estimated')).toBeVisible();
  });

  test('releases a case, which can then be claimed', async () => {
    await openOwnCase((await caseAt(market, 'visit')).staff);

    await chooseFromMenu('Release the case');
    await tap('Release');

    expect(await screen.findByRole('button', { name: 'Claim' })).toBeEnabled();
  });

  test('cancels a case, and the history gives the reason', async () => {
    await openOwnCase((await caseAt(market, 'contract')).staff);

    await chooseFromMenu('Cancel the brokerage');
    await type('Reason', 'The loan was refused');
    await tap('Cancel the brokerage');

    await screen.findByText('Cancelled after the contract');
    expect(screen.getByText('The loan was refused')).toBeVisible();
  });
});

describe('a colleague', () => {
  test('takes a case over with a reason, and can then advance it', async () => {
    await caseAt(market, 'visit', sale({ complexName: '리센츠' }));
    await openApp(await market.person('staff'));
    await tap(/리센츠/);

    await tap('Take over');
    await type('Reason', 'She is on leave');
    await tap('Take over');

    expect(await screen.findByRole('button', { name: 'Advance to Contract' })).toBeEnabled();
  });
});

test('staff find a cancelled case again', async () => {
  const { staff } = await caseAt(market, 'cancelled', sale({ complexName: '트리지움' }));
  await openApp(staff);

  await tap('Cancelled', 'radio');

  expect(await screen.findByText('트리지움')).toBeVisible();
});

test('the count of unclaimed cases leads to their list', async () => {
  await openApp((await waitingCase(market)).staff);

  await tap(/^Unclaimed/);

  expect(screen.getByRole('radio', { name: 'Unclaimed' })).toBeChecked();
});
