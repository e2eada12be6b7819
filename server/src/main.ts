import { createApp } from './app.ts';
import { exitWithError, readConfig } from './config.ts';
import { createConnections, type AppContext } from './context.ts';
import { createPushTransports } from './gateways/create-push-transports.ts';
import { DevicePushGateway } from './gateways/DevicePushGateway.ts';
import { readGatewayConfig } from './gateways/gateway-config.ts';
import { HttpSmsGateway } from './gateways/HttpSmsGateway.ts';
import { createLogger } from './logger.ts';
import { serve } from './serve.ts';
import { systemClock } from './utils/clock.ts';

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const gatewayConfig = readGatewayConfig(process.env);
  const logger = createLogger(config.logLevel);
  const connections = createConnections(config.databaseUrl, logger);
  const context: AppContext = {
    ...connections,
    config,
    logger,
    clock: systemClock,
    smsGateway: new HttpSmsGateway(gatewayConfig.sms),
    pushGateway: new DevicePushGateway(
      connections.db,
      createPushTransports(gatewayConfig, logger),
    ),
  };
  await serve(context, createApp(context));
}

main().catch(exitWithError);
