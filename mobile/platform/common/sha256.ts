import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

export async function computeSha256(bytes: Uint8Array): Promise<Uint8Array> {
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>));
}
