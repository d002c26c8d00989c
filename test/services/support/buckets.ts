import { randomUUID } from 'node:crypto';

import { S3 } from '@aws-sdk/client-s3';
import { createS3FileStore } from '@hirebell/server/adapters/s3-file-store';
import { inject } from 'vitest';

/** Creates an empty bucket in SeaweedFS. `variables` are the server's settings for it. */
export async function createTestBucket() {
  const variables = { ...inject('s3Variables'), S3_BUCKET: randomUUID() };
  const client = new S3({
    endpoint: variables.S3_ENDPOINT,
    region: variables.S3_REGION,
    forcePathStyle: true,
    credentials: { accessKeyId: variables.S3_ACCESS_KEY_ID, secretAccessKey: variables.S3_SECRET_ACCESS_KEY },
  });
  await client.createBucket({ Bucket: variables.S3_BUCKET });
  return {
    variables: {
      ...variables,
      FILE_STORE_TYPE: 's3',
      FILE_DIRECTORY: undefined,
      // On Node.js 20, the SDK's warning would be mixed into the output that tests parse.
      AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true',
    },
    fileStore: createS3FileStore(variables),
    async listKeys() {
      const { Contents = [] } = await client.listObjectsV2({ Bucket: variables.S3_BUCKET });
      return Contents.map(({ Key }) => Key).sort();
    },
  };
}
