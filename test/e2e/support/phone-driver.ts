import type { FrameLocator, Locator, Page } from '@playwright/test';
import { SystemDriver } from './system-driver';

type Name = string | RegExp;

/** Operates the app on one phone as its user does. String names match exactly. */
export class PhoneDriver {
  readonly system: SystemDriver;
  readonly screen: FrameLocator;
  /** The attendee's prompt, or the open menu or confirmation. */
  readonly dialog: Locator;
  readonly countdown: Locator;
  readonly errorText: Locator;

  constructor(page: Page, phoneName: string) {
    this.system = new SystemDriver(page, phoneName);
    this.screen = page.frameLocator(`iframe[title="${phoneName}"]`);
    this.dialog = this.screen.getByRole('dialog');
    this.countdown = this.screen.getByRole('timer');
    this.errorText = this.screen.getByRole('alert');
  }

  getButton(name: Name) {
    return this.screen.getByRole('button', { name, exact: true });
  }

  /** The card of a group or session, whose name starts with its title. */
  getCard(title: string) {
    return this.getButton(new RegExp(`^${title} `));
  }

  getHeading(name: Name) {
    return this.screen.getByRole('heading', { name, exact: true });
  }

  getField(name: string) {
    return this.screen.getByRole('textbox', { name, exact: true });
  }

  /** A number with its caption, such as "2 of 3 counted" or "1 absent". */
  getFigure(name: Name) {
    return this.screen.getByRole('group', { name, exact: true });
  }

  getRow(text: string) {
    return this.screen.getByRole('listitem').filter({ hasText: text });
  }

  getBanner(text: string) {
    return this.screen.getByRole('status').filter({ hasText: text });
  }

  getText(text: Name) {
    return this.screen
      .getByText(text, { exact: true })
      .filter({ visible: true });
  }

  async tapButton(name: Name) {
    await this.getButton(name).click();
  }

  async openTab(name: 'Sessions' | 'Members' | 'Stats') {
    await this.screen.getByRole('tab', { name }).click();
  }

  /** Taps `buttonName` once the dialog with `title` is open. */
  async confirmDialog(title: string, buttonName: string) {
    await this.getHeading(title).waitFor();
    await this.tapButton(buttonName);
  }

  async markAttendee(name: string, status: 'present' | 'absent') {
    await this.screen
      .getByRole('radio', { name: `Mark ${name} ${status}` })
      .click();
  }

  async addMemberByName(name: string) {
    await this.tapButton('Add member');
    await this.getField('Name').fill(name);
    await this.tapButton('Save');
  }

  async requestSignInCode(email: string) {
    await this.getField('Email').fill(email);
    await this.tapButton('Send code');
    await this.getHeading('Check your email').waitFor();
  }

  // The flows below start on the Groups screen.

  async openGroup() {
    await this.getCard('Bio 101').click();
  }

  async openSession(title: string) {
    await this.openGroup();
    await this.getCard(title).click();
  }

  async startAttendance(sessionTitle: string) {
    await this.openSession(sessionTitle);
    await this.tapButton('Start attendance');
    await this.countdown.waitFor();
  }
}
