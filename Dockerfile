# Untried: no Docker engine has built this file. CI tries the same tarball without one.
FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN mkdir /package && npm pack --pack-destination /package

FROM node:24-slim
RUN --mount=from=build,source=/package,target=/package \
  npm install --global /package/daybake-*.tgz && npm cache clean --force \
  && install -d -o node -g node -m 700 /data
ENV DAYBAKE_DATA=/data HOST=0.0.0.0 PORT=4000
USER node
WORKDIR /data
VOLUME /data
EXPOSE 4000
HEALTHCHECK --start-period=60s CMD ["node", "-e", \
  "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["daybake"]
CMD ["serve"]
