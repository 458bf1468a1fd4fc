import uuid from 'react-native-uuid';

/** Lets the server recognise a repeated send. It is not a secret. */
export function newClientId(): string {
  return uuid.v4();
}
