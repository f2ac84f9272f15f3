ARG NODE=20.20

# The full image has the compilers that SQLite needs where no prebuilt copy can be fetched.
FROM node:${NODE}-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack && npm install --global --prefix /opt/field-repair ./field-repair-dispatch-*.tgz

FROM node:${NODE}-bookworm-slim
COPY --from=build /opt/field-repair /opt/field-repair
RUN install -d -o node -g node -m 700 /data /backups
ENV PATH=/opt/field-repair/bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=4100 DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 4100
HEALTHCHECK --start-period=30s CMD node -e \
  "fetch('http://127.0.0.1:' + process.env.PORT + '/healthz').then((reply) => process.exit(reply.ok ? 0 : 1))"
ENTRYPOINT ["field-repair"]
CMD ["serve"]
