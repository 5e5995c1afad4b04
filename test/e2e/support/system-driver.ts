import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import type { LinkMode } from '../../../dev/network/network-link';

/** One phone's hardware switches, and what the app has asked of its OS. */
export class SystemDriver {
  private readonly page: Page;
  private readonly phoneName: string;

  constructor(page: Page, phoneName: string) {
    this.page = page;
    this.phoneName = phoneName;
  }

  async waitUntilRunning() {
    await this.page.waitForFunction(
      phone => phone.appState.get() === 'running',
      await this.getHandle(),
    );
  }

  async relaunchApp() {
    const handle = await this.getHandle();
    await handle.evaluate(phone => phone.openApp());
    await this.waitUntilRunning();
  }

  async setInternet(mode: LinkMode) {
    const handle = await this.getHandle();
    await handle.evaluate((phone, value) => phone.setInternet(value), mode);
  }

  async dropNextReply(callableName: string) {
    const handle = await this.getHandle();
    await handle.evaluate(
      (phone, name) => phone.link!.dropNextReply(name),
      callableName,
    );
  }

  async setBluetooth(isOn: boolean) {
    const handle = await this.getHandle();
    await handle.evaluate((phone, value) => phone.setBluetooth(value), isOn);
  }

  async denyBluetoothPrompt() {
    const handle = await this.getHandle();
    await handle.evaluate(phone => {
      phone.permissions.promptAnswer = 'denied';
    });
  }

  async listPrompts() {
    const handle = await this.getHandle();
    return handle.evaluate(phone => phone.permissions.prompts.get());
  }

  async getSettingsOpenCount() {
    const handle = await this.getHandle();
    return handle.evaluate(phone => phone.permissions.settingsOpenCount.get());
  }

  async listNotificationTitles() {
    const handle = await this.getHandle();
    return handle.evaluate(phone =>
      phone.notifications.get().map(({ title }) => title),
    );
  }

  /** Waits for the share sheet, and parses the file that it offers. */
  async readSharedCsv() {
    const fileHandle = await this.page.waitForFunction(
      phone => phone.sharedFiles.get().at(-1)!,
      await this.getHandle(),
    );
    const file = await fileHandle.jsonValue();
    return { ...file, rows: parse(file.content, { bom: true }) };
  }

  private getHandle() {
    return this.page.evaluateHandle(
      name => window.room.getPhone(name),
      this.phoneName,
    );
  }
}
