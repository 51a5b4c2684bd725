import { ALERT_FLOWS } from './faults/alertFlows';
import { ANNOTATION_FLOWS } from './faults/annotationFlows';
import { CARD_FLOWS } from './faults/cardFlows';
import { FAULTS } from './faults/faults';
import { LINKING_FLOWS } from './faults/linkingFlows';
import { MONEY_FLOWS } from './faults/moneyFlows';
import { OUTLOOK_FLOWS } from './faults/outlookFlows';
import { SETTING_FLOWS } from './faults/settingFlows';
import { expect, test } from './support/fixtures';
import { interceptRequest } from './support/network';
import { getButton, getNetTotal, signInAndSetUp } from './support/steps';

const FLOWS = [
  ...MONEY_FLOWS,
  ...CARD_FLOWS,
  ...LINKING_FLOWS,
  ...ANNOTATION_FLOWS,
  ...ALERT_FLOWS,
  ...OUTLOOK_FLOWS,
  ...SETTING_FLOWS,
];

async function returnToHome(page) {
  const homeTab = page.getByRole('tab', { name: 'Accounts' });
  while (!(await getNetTotal(page).isVisible())) {
    await getButton(page, /^(Back|Close receipt)$/)
      .or(homeTab)
      .first()
      .click();
  }
}

for (const flow of FLOWS) {
  test(`${flow.name} takes effect exactly once under each fault @faults`, async ({
    page,
    device,
    customer,
  }) => {
    test.slow();
    await signInAndSetUp(page, customer);

    for (const [index, fault] of FAULTS.entries()) {
      await test.step(fault.name, async () => {
        const scenario = { page, device, customer, id: index + 1 };
        await returnToHome(page);
        await flow.seedServer?.(scenario);
        await flow.openScreen(scenario);
        const write = await interceptRequest(page, flow.writeUrl, () =>
          flow.submitWrite(scenario),
        );

        await fault.interruptWrite(write, flow, scenario);

        await expect(page.getByRole('progressbar')).toHaveCount(0);
        await expect(page.getByRole('dialog')).toHaveCount(0);
        await expect(page.getByRole('alert')).toHaveCount(0);
        await expect.poll(() => flow.countWrites(scenario)).toBe(1);
      });
    }
  });
}
