/** An applicant who has applied through Indeed Apply. `applicants.sourceBoardId` names only the first source. */
export interface BoardApplication {
  applicantId: string;
  boardId: string;
}

declare module '../../platform/database/schema' {
  interface DatabaseSchema {
    board_applications: BoardApplication;
  }
}
