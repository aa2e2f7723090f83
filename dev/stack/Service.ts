/** A running part of the stack. */
export interface Service {
  close(): Promise<void>;
}

export function combineServices(services: Service[]): Service {
  return {
    async close() {
      await Promise.all(services.map((service) => service.close()));
    },
  };
}

/** A start-up failure whose one-line `message` tells the developer what to do. */
export class StartupError extends Error {}
