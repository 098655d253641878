import { Module } from "@nestjs/common";
import { Directory } from "./directory";
import { FamilyRecords } from "./family-records";

/** What any feature needs to read families or to change them. */
@Module({ providers: [Directory, FamilyRecords], exports: [Directory, FamilyRecords] })
export class DirectoryModule {}
