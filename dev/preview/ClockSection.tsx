import { useStore } from 'zustand';
import { changeOptions } from './applyOptions';
import type { PreviewServices } from './createPreviewServices';

export interface ClockSectionProps {
  services: PreviewServices;
}

const DAY_INCREMENTS = [1, 7, 30];
const MAX_NOTIFICATION_COUNT = 3;

/** Advances the clock, and shows the newest notifications that became due. */
export function ClockSection({ services }: ClockSectionProps): React.JSX.Element {
  const { clock, notificationScheduler, optionsStore } = services;
  const { clockOffsetDays } = useStore(optionsStore);
  const notifications = notificationScheduler.listDelivered().slice(-MAX_NOTIFICATION_COUNT);

  function setOffset(dayCount: number): void {
    changeOptions(services, { clockOffsetDays: dayCount });
  }

  return (
    <>
      <h2>Clock · {new Date(clock.getTime()).toDateString()}</h2>
      <div className="panel-buttons panel-clock">
        <button onClick={() => setOffset(0)}>Today</button>
        {DAY_INCREMENTS.map((dayCount) => (
          <button key={dayCount} onClick={() => setOffset(clockOffsetDays + dayCount)}>
            +{dayCount} d
          </button>
        ))}
      </div>
      {notifications.reverse().map((notification, index) => (
        <button
          key={index}
          className="panel-notification"
          onClick={() => notificationScheduler.pressNotification(notification)}
        >
          <strong>{notification.title}</strong>
          {notification.body}
        </button>
      ))}
    </>
  );
}
