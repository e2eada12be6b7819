export interface PushNotice {
  id: string;
  title: string;
  body: string;
}

export interface PushGateway {
  send(userId: string, notice: PushNotice): Promise<void>;
}
