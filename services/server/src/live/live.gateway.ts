import type { Server } from "node:http";
import { apiPrefix, livePath } from "@lambkin/contract";
import { Injectable, type OnModuleDestroy, type OnModuleInit } from "@nestjs/common";
import { HttpAdapterHost } from "@nestjs/core";
import { WebSocketServer, type WebSocket } from "ws";
import { Listeners } from "./listeners";

const tokenWithinMs = 10_000;

@Injectable()
export class LiveGateway implements OnModuleInit, OnModuleDestroy {
  private readonly sockets = new WebSocketServer({
    noServer: true,
    path: apiPrefix + livePath,
    maxPayload: 1024,
  });

  constructor(
    private readonly host: HttpAdapterHost,
    private readonly listeners: Listeners,
  ) {}

  onModuleInit(): void {
    (this.host.httpAdapter.getHttpServer() as Server).on("upgrade", (request, stream, head) => {
      this.sockets.handleUpgrade(request, stream, head, (socket) => this.greet(socket));
    });
  }

  onModuleDestroy(): void {
    this.sockets.close();
    for (const socket of this.sockets.clients) socket.terminate();
  }

  /** A browser's socket can send no headers, so the token comes as the first message. */
  private greet(socket: WebSocket): void {
    const patience = setTimeout(() => socket.terminate(), tokenWithinMs).unref();
    socket.on("error", () => socket.terminate());
    socket.once("message", (token: Buffer) => {
      clearTimeout(patience);
      this.listeners.add(socket, token.toString());
    });
  }
}
