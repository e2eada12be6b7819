export interface SmsGateway {
  /** `phone` is E.164. Rejects when the provider does not accept the message. */
  send(phone: string, text: string): Promise<void>;
}
