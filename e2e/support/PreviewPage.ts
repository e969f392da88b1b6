import { expect, type Locator, type Page } from '@playwright/test';

/** Drives the preview as a user does, by role and label. */
export class PreviewPage {
  constructor(readonly page: Page) {}

  async openScenario(name: string): Promise<void> {
    await this.page.goto(`/?scenario=${name}`);
  }

  getText(text: string | RegExp): Locator {
    // Inactive tabs and covered screens stay in the document.
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  async expectText(text: string | RegExp): Promise<void> {
    await expect(this.getText(text).first()).toBeVisible();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async selectOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async openTab(name: 'Home' | 'History' | 'Settings'): Promise<void> {
    await this.page.getByLabel(`${name} tab`).click();
  }

  async startTest(): Promise<void> {
    await this.pressButton('Start Bleep Test');
    await expect(this.getButton('Stop')).toBeVisible();
  }

  async skipTime(durationMs: number): Promise<void> {
    await this.page.evaluate((skippedMs) => window.skipTime(skippedMs), durationMs);
  }

  async holdStop(): Promise<void> {
    await this.getButton('Stop').hover();
    await this.page.mouse.down();
    await expect(this.getButton('Stop')).toBeHidden();
    await this.page.mouse.up();
  }

  /** Presses the chart at its left edge and drags to `widthFraction`, without releasing. */
  async dragOverChart(widthFraction: number): Promise<void> {
    const box = await this.page.locator('canvas').boundingBox();
    if (!box) throw new Error('The chart canvas is not visible');
    const y = box.y + box.height / 2;
    await this.page.mouse.move(box.x + box.width * 0.2, y);
    await this.page.mouse.down();
    await expect(this.getText(/ trend$/)).toBeHidden();
    await this.page.mouse.move(box.x + box.width * widthFraction, y, { steps: 5 });
  }

  async restoreFile(contents: Buffer): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(/^Restore from a backup/);
    const file = { name: 'backup.json', mimeType: 'application/json', buffer: contents };
    await (await fileChooser).setFiles(file);
  }

  async deleteAllData(): Promise<void> {
    await this.openTab('Settings');
    await this.pressButton('Delete all data');
    await this.getField('Type DELETE to confirm').fill('delete');
    await this.pressButton('Delete everything');
  }
}
