CREATE TABLE "houses" (
	"street_id" integer NOT NULL,
	"number" text NOT NULL,
	"label" text NOT NULL,
	"grid_cell" bigint NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	CONSTRAINT "houses_pkey" PRIMARY KEY("street_id","number","label","grid_cell")
);
--> statement-breakpoint
CREATE TABLE "streets" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "streets_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"city_id" text NOT NULL,
	"locality" text NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"house_count" integer DEFAULT 0 NOT NULL,
	"is_suburban" boolean DEFAULT false NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"search_terms" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "streets_name_unique" UNIQUE("city_id","locality","name")
);
--> statement-breakpoint
ALTER TABLE "houses" ADD CONSTRAINT "houses_street_id_streets_id_fk" FOREIGN KEY ("street_id") REFERENCES "public"."streets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streets" ADD CONSTRAINT "streets_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "houses_grid_cell_index" ON "houses" USING btree ("grid_cell");--> statement-breakpoint
CREATE INDEX "streets_search_terms_index" ON "streets" USING gin ("search_terms") WITH (fastupdate=off);