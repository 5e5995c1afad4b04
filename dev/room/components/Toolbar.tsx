import { clamp } from 'es-toolkit';
import { useState } from 'react';
import type { Room } from '../room';
import { addCrowd, addFreshPhone, type SampleClass } from '../sample-class';

const LOGO_URL = new URL('../../../assets/logo.svg', import.meta.url).href;
const CROWD_INCREMENT = 30;
const MIN_SCALE = 0.5;
/** The window width at which the six sample phones fit at full size, less their gaps. */
const FULL_SCALE_WIDTH = 2160;
const GAPS_WIDTH = 180;

interface ToolbarProps {
  room: Room;
  sampleClass: SampleClass | undefined;
  scale: number;
  onScaleChange(scale: number): void;
}

interface ActionButtonProps {
  label: string;
  /** Undefined disables the button. */
  action: (() => Promise<void>) | undefined;
}

export function getFittingScale(): number {
  const scale = (window.innerWidth - GAPS_WIDTH) / FULL_SCALE_WIDTH;
  return clamp(scale, MIN_SCALE, 1);
}

function ActionButton({ label, action }: ActionButtonProps) {
  const [isBusy, setIsBusy] = useState(false);

  function handleClick() {
    setIsBusy(true);
    action?.().finally(() => setIsBusy(false));
  }

  return (
    <button disabled={isBusy || !action} onClick={handleClick}>
      {isBusy ? 'Adding…' : label}
    </button>
  );
}

export function Toolbar({
  room,
  sampleClass,
  scale,
  onScaleChange,
}: ToolbarProps) {
  async function addAndRevealPhone() {
    await addFreshPhone(room);
    document
      .querySelector('.phone-card:last-child')
      ?.scrollIntoView({ block: 'nearest' });
  }

  return (
    <header className="toolbar">
      <img src={LOGO_URL} alt="" />
      <h1>Rollwave room</h1>
      <p>
        Each phone runs the real app on a simulated radio. Start attendance on
        Priya’s phone.
      </p>
      <label>
        Phone size
        <input
          type="range"
          min={MIN_SCALE}
          max={1}
          step="any"
          value={scale}
          onChange={event => onScaleChange(event.target.valueAsNumber)}
        />
      </label>
      <ActionButton
        label="Add a signed-out phone"
        action={sampleClass && addAndRevealPhone}
      />
      <ActionButton
        label={`Add a crowd of ${CROWD_INCREMENT}`}
        action={
          sampleClass &&
          (() => addCrowd(room, sampleClass.groupId, CROWD_INCREMENT))
        }
      />
    </header>
  );
}
