import { createContext, useContext } from 'react';

/**
 * Everything that the app needs from the device. The entry point supplies the implementations.
 *
 * @typedef {object} Services
 * @property {import('./interfaces/device').Config} config
 * @property {import('./interfaces/device').Clock} clock
 * @property {import('./interfaces/device').Network} network
 * @property {import('./interfaces/device').Permissions} permissions
 * @property {import('./interfaces/device').CrashReports} crashReports
 * @property {import('./interfaces/storage').Storage} storage
 * @property {import('./interfaces/storage').SecureStorage} secureStorage
 * @property {import('./interfaces/recording').Location} location
 * @property {import('./interfaces/recording').ForegroundService} foregroundService
 * @property {import('./interfaces/recording').Screen} screen
 * @property {import('./interfaces/recording').Speech} speech
 * @property {import('./interfaces/recording').Haptics} haptics
 * @property {import('./interfaces/notifications').Notifications} notifications
 * @property {import('./interfaces/notifications').PushService} push
 * @property {import('./interfaces/notifications').BackgroundFetch} backgroundFetch
 * @property {import('./interfaces/health').Health} health
 * @property {import('./interfaces/billing').BillingService} billing
 * @property {import('./interfaces/media').Share} share
 * @property {import('./interfaces/media').PhotoPicker} photoPicker
 * @property {import('react').ComponentType<import('./interfaces/views').MapViewProps>} MapView
 * @property {import('react').ComponentType<import('./interfaces/views').DatePickerProps>} DatePicker
 * @property {import('react').ComponentType<import('./interfaces/views').VideoPlayerProps>} VideoPlayer
 * @property {import('axios').AxiosAdapter} [httpAdapter] Replaces axios's own transport.
 */

const ServicesContext = createContext(null);

/** @param {{services: Services, children: import('react').ReactNode}} props */
export function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** @returns {Services} */
export function useServices() {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called inside a ServicesProvider');
  }
  return services;
}
