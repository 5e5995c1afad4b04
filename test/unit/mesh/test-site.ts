import {
  LEAD_NUMBER,
  SimulatedGroup,
} from '../../../bench/mesh/simulated-group';
import { SimulatedSite } from '../../../bench/mesh/simulated-site';
import { FrameCipher } from '../../../mesh/frame-cipher';

/** Without shadowing and fading, a phone hears one link length but not two. */
export const LINK_METRES = 30;
export const PRESENT = { status: 'present', source: 'auto' };
export const ABSENT = { status: 'absent', source: 'auto' };

/** A site with exact radio range, one group, and its lead at the origin. */
export class TestSite extends SimulatedSite {
  group = new SimulatedGroup(this.getRandomBytes);
  lastMemberNumber = LEAD_NUMBER - 1;
  lead;

  constructor(leadOptions = {}) {
    const parameters = { shadowingDb: 0, fadingDb: 0 };
    super({ seed: 1, isOutdoors: true, parameters });
    this.lead = this.addAdmin(leadOptions);
  }

  /** `distance` is in link lengths from the lead. Without `keys`, enrols a new member. */
  addAttendee({
    distance = 0.1,
    model = 'android',
    canAdvertise = true,
    keys = this.enrollMember({ canScan: model !== 'android11' }),
  } = {}) {
    const position = [distance * LINK_METRES, 0];
    return this.signIn(this.addPhone({ model, position, canAdvertise }), keys);
  }

  addAdmin(options = {}) {
    const keys = this.enrollMember({ isAttendee: false });
    return this.addAttendee({ ...options, keys });
  }

  enrollMember(entry = {}) {
    this.lastMemberNumber += 1;
    return this.group.enrollMember(this.lastMemberNumber, entry);
  }

  signIn(phone, keys) {
    phone.host.rostersByGroupId.set(this.group.groupId, this.group.roster);
    phone.engine.setGroups([keys]);
    return { ...phone, keys, memberNumber: keys.memberNumber };
  }

  /** From now on, the lead's roster misses changes to the group. */
  freezeLeadRoster() {
    const { groupId, roster } = this.group;
    this.lead.host.rostersByGroupId.set(groupId, new Map(roster));
  }

  killApp(phone) {
    phone.clock.cancelAllTimers();
    phone.hardware.detachApp();
  }

  relaunchApp(phone) {
    return this.signIn(this.launchApp(phone.hardware), phone.keys);
  }

  startCapture(overrides = {}) {
    return this.startRound(this.lead, this.group.groupId, overrides);
  }

  advanceSeconds(seconds) {
    this.clock.advance(seconds * 1000);
  }

  /** Starts a round and advances `seconds` into it. */
  runCapture(seconds) {
    const round = this.startCapture();
    this.advanceSeconds(seconds);
    return round;
  }

  /** Taps "End now" and leaves time for the result to spread. */
  endCapture(round) {
    this.lead.engine.endRound(round);
    this.advanceSeconds(30);
  }

  getCountedNumbers(round, admin = this.lead) {
    const memberNumbers = [...admin.host.getLog(round).checkIns.keys()];
    return memberNumbers.sort((first, second) => first - second);
  }

  /** Hardware near the lead with no app, for sending and recording arbitrary frames. */
  addBareHardware(distance = 0.1) {
    const position = [distance * LINK_METRES, 0];
    return this.simulator.addPhone({ model: 'android', position });
  }

  createCipher(openRounds = []) {
    const cipher = new FrameCipher(false);
    cipher.setGroups([this.group]);
    cipher.setOpenRounds(openRounds);
    return cipher;
  }

  /** Advertises `frame` continuously under the group key, as a member's modified app could. */
  injectFrame(frame, distance = 0.1) {
    const { groupId } = this.group;
    const uuid = this.createCipher().encryptFrame({
      groupId,
      hopCount: 1,
      ...frame,
    });
    this.addBareHardware(distance).radio.startAdvertising(uuid);
  }

  /** Returns a set that fills with every frame that any phone receives. */
  recordUuids() {
    const uuids = new Set();
    this.simulator.onReport((_sender, _receiver, uuid) => uuids.add(uuid));
    return uuids;
  }
}
