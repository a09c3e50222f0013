import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.json",
  output: process.env.API_OUTPUT_DIRECTORY ?? "api/generated",
  logs: { file: false },
  plugins: [
    { name: "@hey-api/client-axios", baseUrl: false, throwOnError: true },
    { name: "@hey-api/sdk", validator: { response: "zod" } },
    { name: "zod", requests: false },
    "@tanstack/react-query",
  ],
});
