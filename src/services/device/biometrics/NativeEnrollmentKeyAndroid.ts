import { type TurboModule, TurboModuleRegistry } from 'react-native';

/**
 * A Keystore key that Android invalidates when a finger or face is enrolled.
 * Codegen requires this interface to be exported under the name `Spec`.
 * @public
 */
export interface Spec extends TurboModule {
  createKey(): Promise<void>;
  isKeyValid(): Promise<boolean>;
  deleteKey(): Promise<void>;
}

/** A function, because the lookup throws on iOS, which imports this file too. */
export function getEnrollmentKeyModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('EnrollmentKeyAndroid');
}
