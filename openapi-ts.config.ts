import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.json",
  // A running Metro loses track of a directory that is deleted and created again, hence no `clean`.
  output: { path: process.env.API_OUTPUT_DIRECTORY ?? "api/generated", clean: false },
  logs: { file: false },
  plugins: [
    { name: "@hey-api/client-axios", baseUrl: false, throwOnError: true },
    { name: "@hey-api/sdk", validator: { response: "zod" } },
    { name: "zod", requests: false },
    "@tanstack/react-query",
  ],
});
