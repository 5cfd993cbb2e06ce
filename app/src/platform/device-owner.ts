import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** Whether the device has a passcode, face or fingerprint to check. A browser never has. */
export async function canVerifyOwner(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Shows the system's own prompt, which falls back from biometrics to the passcode. */
export async function verifyOwner(promptMessage: string): Promise<boolean> {
  return (await authenticateAsync({ promptMessage })).success;
}
